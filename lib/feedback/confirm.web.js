import { useOverlays } from '@/stores/overlays';

// `Alert` does nothing in a browser, so `ConfirmHost` draws the question.
export const confirm = (question) =>
  new Promise((resolve) => {
    useOverlays.getState().question?.answer(false);
    const answer = (agreed) => {
      useOverlays.setState({ question: null });
      resolve(agreed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
