import { getErrorMessage } from '../../utils/errorMessages';
import Callout from './Callout';

/** Words a failed request for the user. Renders nothing without an `error`. */
export default function ErrorCallout({ error }) {
  return error ? <Callout tone="error" title={getErrorMessage(error)} /> : null;
}
