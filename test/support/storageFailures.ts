import AsyncStorage from '@react-native-async-storage/async-storage';

export function failNextStorageWrite() {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Storage is full'));
}
