import { useWindowDimensions, View } from 'react-native';

import { SpotIllustration } from '@/components/illustrations/SpotIllustration';
import { Text } from '@/components/Text';
import { useTheme } from '@/hooks/use-theme';

/** On a shorter screen, the picture would push the fields under the keyboard. */
const MIN_HEIGHT_FOR_PICTURE = 740;

export function SignInIntro({ heading, message }: { heading: string; message: string }) {
  const { tw } = useTheme();
  const hasPicture = useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURE;
  return (
    <View style={tw`gap-1`}>
      {hasPicture && (
        <View style={tw`mb-3 h-36 overflow-hidden rounded-card`}>
          <SpotIllustration kind="lake" seed="sign-in-11" />
        </View>
      )}
      <Text role="heading" variant="title">
        {heading}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}
