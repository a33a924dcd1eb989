import Constants from 'expo-constants';

import { createPhoneDependencies } from '@/adapters/phone-dependencies';
import { registerApp } from '@/shell/register-app';

import { getDevApiUrl } from './api-url';
import { createFakeBilling } from './billing.fake';

const appHost = Constants.expoConfig?.hostUri;

registerApp({ ...createPhoneDependencies(appHost && getDevApiUrl(appHost)), billing: createFakeBilling() });
