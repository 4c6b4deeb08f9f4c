import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ErrorCallout, SegmentedControl, SurfaceCard, Text } from '../common';

const COUNT_OPTIONS = [1, 2, 3, 4, 5].map((value) => ({ value, label: String(value) }));

/** `invitedRole` is 'recruiter' or 'counselor'. */
export default function NewCodesCard({ invitedRole, isCreating, error, onCreate }) {
  const { t } = useTranslation('counselor', { keyPrefix: 'invites' });
  const [codeCount, setCodeCount] = useState(1);
  const question = t('question', { context: invitedRole });

  return (
    <SurfaceCard>
      <View style={styles.texts}>
        <Text variant="titleMedium">{question}</Text>
        <Text variant="bodySmall" color="onSurfaceMuted">
          {t('explanation', { context: invitedRole })}
        </Text>
      </View>
      <SegmentedControl
        label={question}
        options={COUNT_OPTIONS}
        value={codeCount}
        onChange={setCodeCount}
      />
      <ErrorCallout error={error} />
      <Button
        isCompact
        icon="key-outline"
        label={t('create', { count: codeCount })}
        isLoading={isCreating}
        onPress={() => onCreate(codeCount)}
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 2 },
});
