import { getDocumentAsync } from "expo-document-picker";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from "expo-image-picker";
import { Platform } from "react-native";

import { offerOf } from "../inbox/phone";

import type { Pickers } from "./types";

// Android may hand over the gallery's own file, where it made no copy.
const offersOf = ({ assets }: ImagePickerResult) =>
  (assets ?? []).map(({ uri, fileName }) =>
    offerOf(uri, uri.startsWith("file:"), fileName),
  );

export const pickers: Pickers = {
  async files() {
    const { assets } = await getDocumentAsync({
      multiple: true,
      copyToCacheDirectory: false,
    });
    // The iOS picker hands over a copy; Android's, the user's own file.
    return (assets ?? []).map(({ uri, name }) =>
      offerOf(uri, Platform.OS === "ios", name),
    );
  },
  photosAndVideos: async () =>
    offersOf(
      await launchImageLibraryAsync({
        mediaTypes: ["images", "videos"],
        allowsMultipleSelection: true,
        // The file as it is: quick, with the time it was made, and the same bytes when it is picked again.
        quality: 1,
        preferredAssetRepresentationMode:
          UIImagePickerPreferredAssetRepresentationMode.Current,
        shouldDownloadFromNetwork: true,
      }),
    ),
  async camera() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted
      ? offersOf(
          await launchCameraAsync({ mediaTypes: ["images"], quality: 1 }),
        )
      : null;
  },
};
