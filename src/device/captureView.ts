import {PixelRatio, Platform, type View} from 'react-native';
import {captureRef} from 'react-native-view-shot';

/** A PNG of a view, of exactly this many pixels. It leaves no file behind. */
export async function capturePng(
  view: View,
  pixels: {width: number; height: number},
) {
  // iOS takes the size in points; Android and the web take it in pixels.
  const unit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const base64 = await captureRef(view, {
    format: 'png',
    result: 'base64',
    width: pixels.width / unit,
    height: pixels.height / unit,
  });
  return Uint8Array.from(atob(base64), byte => byte.charCodeAt(0));
}
