import { useRef } from 'react';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { selectPitch, setPitch } from '../redux/slices/preferences';
import useAccount from './account/useAccount';
import usePitchTimer from './fair/usePitchTimer';

export default function usePitchPractice() {
  const dispatch = useDispatch();
  const { ownerId } = useAccount();
  const pitch = useSelector(selectPitch);
  const timer = usePitchTimer();
  const scrollRef = useRef(null);
  const isRehearsing = timer.status === 'running';

  function startRehearsal() {
    Keyboard.dismiss();
    scrollRef.current.scrollTo({ y: 0, animated: false });
    timer.startTimer();
  }

  return {
    pitch,
    savePitch: (text) => dispatch(setPitch({ ownerId, text })),
    timer,
    scrollRef,
    isRehearsing,
    toggleRehearsal: isRehearsing ? timer.stopTimer : startRehearsal,
  };
}
