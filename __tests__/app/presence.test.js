import { act, renderHook } from '@testing-library/react-native';
import { MINUTE } from '@/domain/time';
import { usePresence } from '@/hooks/messaging/usePresence';
import { useChatState } from '@/stores/chat';

test('avatars share one timer, which runs only while a presence can age', () => {
  jest.useFakeTimers();
  const started = jest.spyOn(global, 'setInterval');
  const stopped = jest.spyOn(global, 'clearInterval');
  const [badr, lina] = ['badr', 'lina'].map((id) =>
    renderHook(() => usePresence(id))
  );
  expect(started).not.toHaveBeenCalled();

  const now = new Date().toISOString();
  act(() => useChatState.setState({ presence: { badr: now, lina: now } }));
  expect(started).toHaveBeenCalledTimes(1);

  badr.unmount();
  expect(lina.result.current.online).toBe(true);
  act(() => jest.advanceTimersByTime(2 * MINUTE));
  expect(lina.result.current.online).toBe(false);

  lina.unmount();
  expect(stopped).toHaveBeenCalledWith(started.mock.results[0].value);
});
