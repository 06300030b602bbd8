export { BackendError, type FeedReply, type Install, statusOf } from './backend';
export { backend, SERVER_URL } from './connect';
