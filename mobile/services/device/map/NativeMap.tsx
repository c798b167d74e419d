import type { Size } from "@crownline/core/map/mercator";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { PROVIDER_GOOGLE, type Region } from "react-native-maps";
import type { MapViewProps } from "../../../types/map";
import { Layers } from "./Layers";
import { Pin } from "./Pin";
import { fromLatLng, regionOf, toLatLng, viewportOf } from "./regions";

export const NativeMap = (props: MapViewProps) => {
  const { mapType, camera, fixed = false, onPan, onPress, onLongPress, onViewportChange } = props;
  // On iOS only Apple's map can show downloaded tiles.
  const apple = Platform.OS === "ios" && mapType === "open";
  const provider = apple ? "apple" : PROVIDER_GOOGLE;
  const map = useRef<MapView>(null);
  const aimedAt = useRef<typeof camera>(null);
  const [size, setSize] = useState<Size>();
  const [region, setRegion] = useState<Region>();
  const [readyProvider, setReadyProvider] = useState<string>();

  const aim = useEffectEvent(() => {
    if (!size || aimedAt.current === camera) return;
    if (aimedAt.current && "centre" in camera && camera.zoom === undefined) {
      map.current?.setCamera({ center: toLatLng(camera.centre) });
    } else {
      // Not animated: Apple's map reports no change of region for an animated move.
      map.current?.animateToRegion(regionOf(camera, size), 0);
      onViewportChange?.(viewportOf(regionOf(camera, size), size));
    }
    aimedAt.current = camera;
  });
  useEffect(() => {
    if (readyProvider === provider) aim();
  }, [camera, provider, readyProvider]);

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, fixed && styles.fixed]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width * layout.height > 0 && setSize(layout)
      }
    >
      {size && (
        <MapView
          key={provider}
          ref={map}
          style={StyleSheet.absoluteFill}
          provider={apple ? undefined : PROVIDER_GOOGLE}
          mapType={mapType === "commercial" ? "hybrid" : apple ? "standard" : "none"}
          initialRegion={region ?? regionOf(camera, size)}
          userInterfaceStyle="light"
          // Arrows and directions on the map assume that north is up.
          rotateEnabled={false}
          pitchEnabled={false}
          toolbarEnabled={false}
          moveOnMarkerPress={false}
          poiClickEnabled={false}
          onMapReady={() => setReadyProvider(provider)}
          onRegionChangeComplete={(shown) => {
            setRegion(shown);
            onViewportChange?.(viewportOf(shown, size));
          }}
          onPanDrag={() => onPan?.()}
          onPress={({ nativeEvent }) =>
            nativeEvent.action !== "marker-press" && onPress?.(fromLatLng(nativeEvent.coordinate))
          }
          onLongPress={({ nativeEvent }) => onLongPress?.(fromLatLng(nativeEvent.coordinate))}
        >
          <Layers {...props} apple={apple} />
          {props.markers?.map((marker, order) => (
            <Pin
              key={marker.id}
              marker={marker}
              order={order}
              onPress={props.onMarkerPress}
              onDrag={props.onMarkerDrag}
            />
          ))}
        </MapView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fixed: { pointerEvents: "none" },
});
