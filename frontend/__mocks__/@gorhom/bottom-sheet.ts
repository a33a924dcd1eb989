// Jest applies this file to every import of the package, whose layout needs native measurements.
module.exports = { __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') };
