import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useIsNarrowScreen from '../../hooks/common/useIsNarrowScreen';
import { InitialsAvatar, ListRow, Tag, WrapRow } from '../common';
import ResumeButton from '../Resume/ResumeButton';

export default function StudentRow({ student, resumeViewer, onPress }) {
  const { t } = useTranslation('report');
  const isNarrowScreen = useIsNarrowScreen();
  const { displayName, email, resume, bookingCount } = student;

  return (
    <ListRow
      leading={!isNarrowScreen && <InitialsAvatar name={displayName} />}
      title={displayName}
      subtitle={email}
      action={
        resume && <ResumeButton resume={resume} studentName={displayName} viewer={resumeViewer} />
      }
      hasChevron={false}
      onPress={() => onPress(student)}
    >
      <WrapRow style={styles.tags}>
        <Tag
          tone={bookingCount > 0 ? 'brand' : 'neutral'}
          label={t('students.bookingCount', { count: bookingCount })}
        />
        {!resume && <Tag tone="warning" label={t('recruiter:resume.none')} />}
      </WrapRow>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: 4 },
});
