import type { PhotoLibrary } from '@sitecairn/capture-core';
import {
  getPermissionsAsync,
  requestPermissionsAsync,
  saveToLibraryAsync,
} from 'expo-media-library/legacy';
import { fileUriOf } from '../storage/file-uri';
import { inLibrary } from '../storage/library-path';

const ADD_ONLY = true;

export function createPhotoLibrary(): PhotoLibrary {
  return {
    async requestAccess() {
      // On Android even a request that shows nothing pauses the app, and with it the camera.
      if ((await getPermissionsAsync(ADD_ONLY, [])).granted) return true;
      return (await requestPermissionsAsync(ADD_ONLY, [])).granted;
    },
    add: (_type, path) => saveToLibraryAsync(fileUriOf(inLibrary(path))),
  };
}
