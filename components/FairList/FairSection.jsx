import { SectionTitle } from '../common';
import FairCard from '../Fair/FairCard';

export default function FairSection({ title, fairs, phase, onPressFair }) {
  if (fairs.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      {fairs.map((fair) => (
        <FairCard key={fair.id} fair={fair} phase={phase} onPress={() => onPressFair(fair)} />
      ))}
    </>
  );
}
