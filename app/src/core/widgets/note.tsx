import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/core/theme';
import type { Icon } from './icon';
import { Text } from './text';

/** A caveat in one quiet line, where a banner would crowd the times. */
export function Note({
  icon: Glyph,
  tone = 'secondary',
  text,
  numberOfLines,
}: {
  icon: Icon;
  tone?: 'secondary' | 'warning';
  text: string;
  numberOfLines?: number;
}): ReactNode {
  return (
    <View style={styles.note}>
      <Glyph size={15} color={useColors()[tone]} />
      <Text
        variant="caption"
        tone={tone}
        numberOfLines={numberOfLines}
        style={styles.words}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  words: { flex: 1 },
});
