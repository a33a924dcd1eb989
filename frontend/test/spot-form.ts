import { screen } from '@testing-library/react-native';

import { pickMediaFiles } from '@/features/media/pick-media';
import { JPEG_TYPE } from '@/features/media/media-file';

import { SWISS_POINT } from './airspace-fixtures';
import { pressButton } from './press-button';
import { openScreen } from './render-app';
import { typeText, emitEvent } from './screen-actions';
import { renderSignedInApp } from './signed-in-app';

export async function openNewSpotForm(options?: Parameters<typeof renderSignedInApp>[0]) {
  const app = await renderSignedInApp(options);
  await openScreen('SpotForm', { point: SWISS_POINT });
  await screen.findByTestId('location-picker');
  return app;
}

export async function fillDetails() {
  await pressButton('Next: details');
  await typeText('Name', ' Old Quarry ');
  await emitEvent(screen.getByRole('checkbox', { name: 'FPV' }), 'press');
  await pressButton('Next: photos');
}

/** The test file must mock `pick-media`. */
export async function pickPhotos(photoIds: string[]) {
  const files = photoIds.map((id) => ({ id, purpose: 'spot_photo' as const, contentType: JPEG_TYPE }));
  jest.mocked(pickMediaFiles).mockResolvedValueOnce(files);
  await pressButton('Choose from library');
  await screen.findByText(`${photoIds.length} of 6 photos`);
}
