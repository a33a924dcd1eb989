import auth from './auth.json';
import billing from './billing.json';
import common from './common.json';
import errors from './errors.json';
import favourites from './favourites.json';
import fleet from './fleet.json';
import legality from './legality.json';
import licences from './licences.json';
import map from './map.json';
import media from './media.json';
import offline from './offline.json';
import planning from './planning.json';
import profile from './profile.json';
import regions from './regions.json';
import reports from './reports.json';
import review from './review.json';
import rules from './rules.json';
import spots from './spots.json';
import submissions from './submissions.json';

export const fr = {
  auth,
  billing,
  common,
  errors,
  favourites,
  fleet,
  legality,
  licences,
  map,
  media,
  offline,
  planning,
  profile,
  regions,
  reports,
  review,
  rules,
  spots,
  submissions,
};
