/** The third-party data of the app and the server. `subject` selects the translated title. */
export const DATA_CREDITS = [
  { subject: 'airports', credit: 'OurAirports, airport-db-data · ODbL', url: 'https://ourairports.com/data/' },
  { subject: 'places', credit: 'GeoNames · CC BY 4.0', url: 'https://www.geonames.org/' },
  { subject: 'borders', credit: 'country-coder · ISC', url: 'https://github.com/rapideditor/country-coder' },
  { subject: 'ipCountry', credit: 'IPtoASN · PDDL 1.0', url: 'https://iptoasn.com/' },
  {
    subject: 'timeZones',
    credit: 'timezone-boundary-builder, © OpenStreetMap contributors · ODbL',
    url: 'https://github.com/evansiroky/timezone-boundary-builder',
  },
  { subject: 'baseMap', credit: 'Google Maps', url: 'https://www.google.com/help/legalnotices_maps/' },
] as const;
