import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText/AppText';
import { Icon } from '@/components/Icon/Icon';
import type { Tone } from '@/config/colors';
import type { IconName } from '@/config/icons';
import { radius } from '@/config/layout';
import { useTheme } from '@/config/theme';
import { getInitials } from '@/utils/getInitials';

type AvatarProps = { tone?: Tone; size?: number } & ({ name: string } | { icon: IconName });

/** A tinted circle that holds a person's initials or an icon. */
export function Avatar({ tone = 'neutral', size = 36, ...content }: AvatarProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tones[tone].tint }]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={Math.round(size * 0.52)} color={tone} />
      ) : (
        <AppText
          variant="bodyBold"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: Math.round(size * 0.36), lineHeight: size }}
        >
          {getInitials(content.name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
