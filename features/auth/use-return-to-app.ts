import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

const APP_ROUTE_NAME = '(app)';

/** For a root screen: closes it and every sign-in screen under it, keeping the app's screens as they were. */
export function useReturnToApp(): () => void {
  const navigation = useNavigation();
  return () => {
    const state = navigation.getState();
    const appRoute = state?.routes.find(({ name }) => name === APP_ROUTE_NAME);
    navigation.dispatch(
      state && appRoute
        ? CommonActions.reset({ ...state, index: 0, routes: [appRoute] })
        : CommonActions.reset({ routes: [{ name: APP_ROUTE_NAME }] }),
    );
  };
}
