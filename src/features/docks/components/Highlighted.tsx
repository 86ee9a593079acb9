import { foldWords } from '@truck-nav/core';
import { Text } from 'react-native';
import { FONT, useColours } from '../../../shared/theme';

/** Marks each word that the search matched. It goes inside a Text. */
export function Highlighted({ text, matched }: { text: string; matched?: Map<string, string> }) {
  const { tones } = useColours();
  if (!matched?.size) return text;
  return text.split(/([\s\-/,()]+)/).map((word, at) =>
    foldWords(word).some(folded => matched.has(folded)) ? (
      <Text
        key={at}
        style={{
          fontFamily: FONT.extraBold,
          color: tones.info.text,
          backgroundColor: tones.info.tint,
        }}
      >
        {word}
      </Text>
    ) : (
      word
    ),
  );
}
