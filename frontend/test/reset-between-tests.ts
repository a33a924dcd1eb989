import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import * as zustand from 'zustand';

import { queryClient } from '@/services/query-client';

import { apiMock } from './api-mock';
import { mockDeviceLocation } from './device-location';

const { resetStores } = zustand as unknown as typeof import('../__mocks__/zustand');

// A screen test renders the whole app, which exceeds the default of 1 s on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// By default react-query notifies its observers on a timer, which can fire after the `act` scope has ended.
notifyManager.setScheduler(queueMicrotask);

// A finite gcTime leaves timers that keep the Jest worker alive.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  apiMock.reset();
  mockDeviceLocation(null);
  queryClient.clear();
  onlineManager.setOnline(true);
  resetStores();
  await AsyncStorage.clear();
});
