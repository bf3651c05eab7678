import { StyleSheet, View } from 'react-native';
import { Text } from './ui';

const ZERO_WIDTH_SPACE = '\u200b';

/** Text layout treats an address as one word, and would break it at an arbitrary letter. */
function addBreakOpportunities(text: string): string {
  return text.replace(/[._+-]/g, `${ZERO_WIDTH_SPACE}$&`);
}

interface EmailAddressProps {
  email: string;
  align?: 'left' | 'center';
}

/** Wraps before the `@` first, and before punctuation if either part is still wider than a line. */
export function EmailAddress({ email, align = 'left' }: EmailAddressProps) {
  const parts = email.split(/(?=@)/);
  return (
    <View accessible aria-label={email} style={[styles.row, align === 'center' && styles.centered]}>
      {parts.map((part, index) => (
        <Text key={index} weight="semibold" align={align} style={styles.part}>
          {addBreakOpportunities(part)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  centered: { justifyContent: 'center' },
  part: { maxWidth: '100%' },
});
