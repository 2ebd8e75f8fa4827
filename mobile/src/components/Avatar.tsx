import { getInitials } from '@jobfinch/core/format';
import { Image, type ImageSource } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../services';
import { lightTheme, useTheme, type Tone } from '../theme';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['blue', 'green', 'amber', 'violet'];

function getStableTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'blue';
}

/** A person's photo or a company's logo. The initials show until the image has loaded, and stay if it fails. */
export function Avatar({
  name,
  source,
  size = 44,
  shape = 'square',
}: {
  name: string;
  source?: ImageSource | null;
  size?: number;
  shape?: 'square' | 'circle';
}): ReactElement {
  const { fills } = useTheme();
  const [loadedUri, setLoadedUri] = useState<string>();
  const isLoaded = loadedUri !== undefined && loadedUri === source?.uri;
  const tone = getStableTone(name);
  const borderRadius = size * (shape === 'circle' ? 0.5 : 0.27);
  // Transparent logos are designed for a white page, in either theme.
  const backgroundColor = isLoaded ? lightTheme.colors.surface : fills[tone];
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius, backgroundColor }]}>
      {!isLoaded && (
        <Text
          weight="bold"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(name)}
        </Text>
      )}
      {source && (
        <Image
          source={source}
          recyclingKey={source.uri}
          accessibilityLabel={name}
          contentFit={shape === 'circle' ? 'cover' : 'contain'}
          onLoad={() => setLoadedUri(source.uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export function CompanyLogo({
  company,
  size,
}: {
  company: { name: string; logoUrl?: string | null };
  size?: number;
}): ReactElement {
  const { apiUrl } = useServices();
  return <Avatar name={company.name} source={company.logoUrl ? { uri: apiUrl + company.logoUrl } : null} size={size} />;
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
