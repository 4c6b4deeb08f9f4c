import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { CONTROL_RADIUS } from '../../constants/theme';
import { parseArticleBody } from '../../utils/tipArticles';
import { Icon, SurfaceCard, Text, WrapRow } from '../common';

const BULLET_CHARACTER = '•';

function Paragraph({ text, style }) {
  return (
    <Text color="onSurfaceVariant" style={[styles.prose, style]}>
      {text}
    </Text>
  );
}

function Heading({ text }) {
  return (
    <Text role="heading" variant="titleLarge" style={styles.heading}>
      {text}
    </Text>
  );
}

function Bullet({ text }) {
  return (
    <View style={styles.bullet}>
      <Text aria-hidden variant="titleMedium" tone="brand" style={styles.prose}>
        {BULLET_CHARACTER}
      </Text>
      <Paragraph text={text} style={styles.bulletText} />
    </View>
  );
}

function Example({ text }) {
  const { tones } = useTheme();
  const { t } = useTranslation('tips');

  return (
    <View style={[styles.example, { backgroundColor: tones.brand.fill }]}>
      <WrapRow>
        <Icon name="chatbubble-ellipses-outline" size={14} tone="brand" />
        <Text variant="labelSmall" tone="brand">
          {t('article.example')}
        </Text>
      </WrapRow>
      <Text selectable style={styles.prose}>
        {text}
      </Text>
    </View>
  );
}

const BLOCK_COMPONENTS = {
  paragraph: Paragraph,
  heading: Heading,
  bullet: Bullet,
  example: Example,
};

export default function ArticleBody({ body }) {
  return (
    <SurfaceCard>
      {parseArticleBody(body).map(({ type, text }, index) => {
        const Block = BLOCK_COMPONENTS[type];
        return <Block key={index} text={text} />;
      })}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  prose: { lineHeight: 23 },
  heading: { marginTop: 8, marginBottom: -4 },
  bullet: { flexDirection: 'row', gap: 10 },
  bulletText: { flex: 1 },
  example: { gap: 4, padding: 12, borderRadius: CONTROL_RADIUS },
});
