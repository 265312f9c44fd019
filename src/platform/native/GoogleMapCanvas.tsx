import {useImperativeHandle, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type Camera,
  type Details,
  type Region,
} from 'react-native-maps';

import type {MapCamera, MapCanvasProps} from '@/platform/map';

import {GoogleMapConnector} from './GoogleMapConnector';
import {convertFromLatLng, convertToLatLng} from './latLng';

const CAMERA_ANIMATION_DURATION_MS = 300;

function createNativeCamera({center, zoom}: MapCamera): Camera {
  return {center: convertToLatLng(center), zoom, heading: 0, pitch: 0};
}

export function GoogleMapCanvas({
  ref,
  initialCamera,
  isSatellite,
  markers,
  connector,
  verticalPadding = 0,
  onCenterChange,
  onLoad,
}: MapCanvasProps): ReactElement {
  const mapViewRef = useRef<MapView>(null);
  // Constant, because iOS applies later changes to `initialCamera`.
  const [nativeInitialCamera] = useState(createNativeCamera(initialCamera));
  // Holds the camera until `onMapReady`; before it, the native map drops moves and fails reads.
  const pendingCameraRef = useRef<MapCamera | null>(initialCamera);

  useImperativeHandle(ref, () => ({
    async getCamera() {
      if (pendingCameraRef.current) {
        return pendingCameraRef.current;
      }
      if (!mapViewRef.current) {
        throw new Error('getCamera was called after the map was unmounted');
      }
      const {center, zoom = initialCamera.zoom} =
        await mapViewRef.current.getCamera();
      return {center: convertFromLatLng(center), zoom};
    },

    moveCamera({center, zoom}, {isAnimated}) {
      const pendingCamera = pendingCameraRef.current;
      const nativeCamera = {center: center && convertToLatLng(center), zoom};
      if (pendingCamera) {
        pendingCameraRef.current = {
          center: center ?? pendingCamera.center,
          zoom: zoom ?? pendingCamera.zoom,
        };
      } else if (isAnimated) {
        mapViewRef.current?.animateCamera(nativeCamera, {
          duration: CAMERA_ANIMATION_DURATION_MS,
        });
      } else {
        mapViewRef.current?.setCamera(nativeCamera);
      }
    },
  }));

  function applyPendingCamera(): void {
    if (pendingCameraRef.current) {
      mapViewRef.current?.setCamera(
        createNativeCamera(pendingCameraRef.current),
      );
      pendingCameraRef.current = null;
    }
  }

  // The region's midpoint is the camera's center only without pitch and rotation.
  function reportCenter(region: Region, {isGesture = false}: Details): void {
    // Before the map is ready, the region is the SDK's default, not `initialCamera`.
    if (!pendingCameraRef.current) {
      onCenterChange?.(convertFromLatLng(region), {isGesture});
    }
  }

  return (
    <MapView
      ref={mapViewRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={isSatellite ? 'hybrid' : 'standard'}
      initialCamera={nativeInitialCamera}
      mapPadding={{
        top: verticalPadding,
        bottom: verticalPadding,
        left: 0,
        right: 0,
      }}
      pitchEnabled={false}
      rotateEnabled={false}
      moveOnMarkerPress={false}
      toolbarEnabled={false}
      showsIndoorLevelPicker={false}
      showsMyLocationButton={false}
      onMapReady={applyPendingCamera}
      onMapLoaded={onLoad}
      onRegionChange={reportCenter}
      onRegionChangeComplete={reportCenter}>
      {connector && <GoogleMapConnector {...connector} />}
      {markers.map(({id, coordinates, anchor, size, element}) => (
        // A child view, because `image` and `icon` do not load on iOS without the legacy bridge.
        <Marker
          key={id}
          coordinate={convertToLatLng(coordinates)}
          anchor={anchor}
          tappable={false}>
          <View collapsable={false} style={size}>
            {element}
          </View>
        </Marker>
      ))}
    </MapView>
  );
}
