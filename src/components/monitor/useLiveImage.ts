import type { SkImage } from '@shopify/react-native-skia';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { runOnUIAsync } from 'react-native-worklets';

import type { PanelConnection } from '@/monitor/panelConnection';

import { createFrameImage } from './frameImage';

export type LiveImage = SharedValue<SkImage | null>;

function setImage(liveImage: LiveImage, image: SkImage | null): void {
  'worklet';
  liveImage.set(image);
}

/** Holds the latest frame in a shared value, which redraws a canvas without a React render. */
export function useLiveImage(connection: PanelConnection): LiveImage {
  const liveImage = useSharedValue<SkImage | null>(null);

  useEffect(() => {
    let latestImage: SkImage | null = null;

    function replaceImage(image: SkImage | null) {
      const previousImage = latestImage;
      latestImage = image;
      // The UI thread may draw the previous image until it has received the new one.
      void runOnUIAsync(setImage, liveImage, image).then(() => previousImage?.dispose());
    }

    const unsubscribe = connection.onFrame((frame) => replaceImage(createFrameImage(frame)));
    return () => {
      unsubscribe();
      replaceImage(null);
    };
  }, [connection, liveImage]);

  return liveImage;
}
