import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '@/__tests__/renderApp';

test('a screen that fails to render offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const SignInFooter = jest.fn((): null => {
    throw new Error('render failed');
  });
  await renderApp({ user: null, dependencies: { SignInFooter } });
  SignInFooter.mockReturnValue(null);

  await userEvent.press(screen.getByRole('button', { name: 'Back to Floorturn' }));

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
