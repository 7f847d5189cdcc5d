import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { parseLetterBody } from '../../../features/scamHelp/letters';
import { createStyleHook } from '../../../theme/createStyleHook';

export function LetterPreview({ body }: { body: string }) {
  const styles = useStyles();
  return (
    <Card>
      {parseLetterBody(body).map(({ isHeading, spans }, paragraphIndex) => (
        <Text
          key={paragraphIndex}
          variant={isHeading ? 'rowTitle' : 'body'}
          role={isHeading ? 'heading' : undefined}
        >
          {spans.map(({ text, isBlank }, spanIndex) =>
            isBlank ? (
              <Text key={spanIndex} color="warning" style={styles.blank}>
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  blank: { backgroundColor: colors.warningTint, fontWeight: '700' },
}));
