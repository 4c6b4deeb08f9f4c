export { createFakePushService } from '../dev/push.fake';
