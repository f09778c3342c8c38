import { CommonActions } from '@react-navigation/native';
import { messagesRouter } from './messagesRouter';

const router = messagesRouter({});
const options = { routeNames: ['ConversationList', 'Conversation'], routeParamList: {}, routeGetIdList: {} };
const open = (params: object) => CommonActions.navigate('Conversation', { conversationId: 'a', ...params });
const after = (...actions: CommonActions.Action[]) =>
  actions.reduce(
    (state, action) => router.getRehydratedState(router.getStateForAction(state, action, options)!, options),
    router.getInitialState(options),
  );
const steps = (...actions: CommonActions.Action[]) => after(...actions).routes.map(({ params }) => params);

test('threads add one step for Back, however many are opened in a row', () => {
  const threads = [open({}), open({ thread: '1' }), open({ thread: '2' })];
  expect(steps(...threads)).toEqual([undefined, { conversationId: 'a' }, { conversationId: 'a', thread: '2' }]);
  expect(steps(...threads, CommonActions.goBack())).toEqual(steps(open({})));
  expect(steps(...threads, open({}))).toEqual(steps(open({})));
});

test('Back from a thread that was opened directly leads to its conversation', () => {
  expect(steps(open({ thread: '1' }), CommonActions.goBack())).toEqual(steps(open({})));
});
