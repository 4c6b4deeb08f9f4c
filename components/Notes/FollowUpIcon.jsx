import { Icon } from '../common';

export default function FollowUpIcon({ isDone }) {
  if (isDone) return <Icon name="checkbox" size={24} tone="success" />;
  return <Icon name="square-outline" size={24} color="onSurfaceMuted" />;
}
