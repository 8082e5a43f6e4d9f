export { default as Guardian } from './GuardianScreen';
export { default as Child } from './ChildScreen';
export { default as ChildChat } from './ChildChatScreen';
export { default as DeleteChild } from './DeleteChildScreen';
