import NetInfo from '@react-native-community/netinfo';

// Before any other use: by default NetInfo tests the connection by calling a Google address.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Asks afresh, because iOS reports no change while the app is in the background. */
export const isOnline = async () => (await NetInfo.refresh()).isConnected !== false;

/** Gives the function that stops listening. */
export const onReconnect = (listener: () => void) => {
  let wasOffline = false;
  return NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected && wasOffline) listener();
    wasOffline = isConnected === false;
  });
};
