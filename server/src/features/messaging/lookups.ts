// What other features may read of messaging's tables, inside their own transactions. None of these checks access.
export { findConversations, findSeats, selectJoins } from './conversations/store';
export { findAllAfter, findBeside, findMessages } from './messages/store';
export { findFollows } from './threads/store';
export { findReaders } from './unread/store';
export { findMissed } from './unread/missed';
