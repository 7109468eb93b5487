export { copyDetails } from './copy-details';
export { failureMessage } from './failure-message';
