import { buildDroneModel } from '@test/wallet-builders';

import { applyModel, buildDroneFormValues, droneFormSchema } from '../drone-form';
import { parseWeightG } from '../weight-schema';

const VALUES = { ...buildDroneFormValues(), nickname: 'Scout', weightG: '300' };

describe('parseWeightG', () => {
  it.each([
    ['1', 1],
    [' 249 g ', 249],
    ['２４９', 249],
    ['1,250', 1250],
    ['1.250', 1250],
    ['1\u202f250', 1250],
    ['1’250', 1250],
    ['25000', 25_000],
  ])('reads %j as %i g', (text, expectedWeightG) => {
    expect(parseWeightG(text)).toBe(expectedWeightG);
  });

  it.each(['', '0', '-5', '25001', '249.5', '249,5', '0.249', '1e3', '2 kg', 'heavy'])('refuses %j', (text) => {
    expect(parseWeightG(text)).toBeNull();
  });
});

describe('droneFormSchema', () => {
  it('trims text and converts blank identifiers to null', () => {
    const output = droneFormSchema.parse({ ...VALUES, nickname: ' Scout ', serial: '  ' });
    expect(output).toMatchObject({ nickname: 'Scout', weightG: 300, serial: null, registrationNo: null });
  });

  it('counts the length of the nickname in code points', () => {
    expect(droneFormSchema.safeParse({ ...VALUES, nickname: '🚁'.repeat(40) }).success).toBe(true);
    expect(droneFormSchema.safeParse({ ...VALUES, nickname: '🚁'.repeat(41) }).success).toBe(false);
  });
});

describe('applyModel', () => {
  const model = buildDroneModel({ hasCamera: false });

  it('prefills the weight and the camera of a new model', () => {
    expect(applyModel(VALUES, model)).toEqual({ ...VALUES, modelId: model.id, weightG: '249', hasCamera: false });
  });

  it('keeps an edited weight when the same model is chosen again', () => {
    expect(applyModel({ ...VALUES, modelId: model.id }, model).weightG).toBe('300');
  });

  it('keeps the weight when the drone becomes a custom build', () => {
    expect(applyModel({ ...VALUES, modelId: model.id }, null)).toEqual(VALUES);
  });
});
