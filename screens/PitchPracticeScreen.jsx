import { useTranslation } from 'react-i18next';
import { Button, ScreenLayout, ScrollContent } from '../components/common';
import PitchField from '../components/PitchPractice/PitchField';
import PitchOutline from '../components/PitchPractice/PitchOutline';
import PitchScript from '../components/PitchPractice/PitchScript';
import TimerRing from '../components/PitchPractice/TimerRing';
import PitchHero from '../components/Tips/PitchHero';
import usePitchPractice from '../hooks/usePitchPractice';

export default function PitchPracticeScreen() {
  const { t } = useTranslation('tips');
  const { pitch, savePitch, timer, scrollRef, isRehearsing, toggleRehearsal } = usePitchPractice();
  const statusKey = `pitch.timer.${timer.status}`;

  return (
    <ScreenLayout
      title={t('pitch.title')}
      footer={
        <Button
          icon={isRehearsing ? 'stop' : 'play'}
          label={t(`${statusKey}.action`)}
          onPress={toggleRehearsal}
        />
      }
    >
      <ScrollContent ref={scrollRef}>
        <PitchHero
          title={t(`${statusKey}.title`, { count: timer.elapsedSeconds })}
          body={t(`${statusKey}.body`)}
        >
          <TimerRing
            remainingSeconds={timer.remainingSeconds}
            elapsedFraction={timer.elapsedFraction}
          />
        </PitchHero>
        {isRehearsing ? (
          <PitchScript pitch={pitch} />
        ) : (
          <PitchField pitch={pitch} onChangeText={savePitch} />
        )}
        <PitchOutline />
      </ScrollContent>
    </ScreenLayout>
  );
}
