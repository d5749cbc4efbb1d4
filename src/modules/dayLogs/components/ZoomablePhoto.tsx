import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { durationsMs } from '@/constants/motion'
import type { PhotoAttachment } from '@/domain/records'
import { PhotoImage } from '@/modules/core/components/PhotoImage'
import { calculateZoomedOffset, clampOffset, DOUBLE_TAP_ZOOM_SCALE, fitSize, MAX_ZOOM_SCALE } from '../zoom'

type Props = {
    photo: PhotoAttachment
    label: string
    viewport: { width: number; height: number }
    /** Panning is enabled only while zoomed, so that a swipe otherwise reaches the pager. */
    isZoomed: boolean
    onZoomChange: (isZoomed: boolean) => void
}

const MAX_TAP_DISTANCE = 20

export function ZoomablePhoto({ photo, label, viewport, isZoomed, onZoomChange }: Props) {
    const size = fitSize(photo, viewport)
    const transform = useSharedValue({ scale: 1, x: 0, y: 0 })

    function clampTransform(scale: number, x: number, y: number) {
        'worklet'
        return {
            scale,
            x: clampOffset(x, size.width * scale, viewport.width),
            y: clampOffset(y, size.height * scale, viewport.height),
        }
    }

    function calculateZoom(targetScale: number, focusX: number, focusY: number) {
        'worklet'
        const { scale, x, y } = transform.get()
        const nextScale = Math.min(MAX_ZOOM_SCALE, Math.max(1, targetScale))
        return clampTransform(
            nextScale,
            calculateZoomedOffset(x, focusX - viewport.width / 2, nextScale / scale),
            calculateZoomedOffset(y, focusY - viewport.height / 2, nextScale / scale)
        )
    }

    const pinch = Gesture.Pinch()
        .onChange((event) =>
            transform.set(calculateZoom(transform.get().scale * event.scaleChange, event.focalX, event.focalY))
        )
        .onEnd(() => scheduleOnRN(onZoomChange, transform.get().scale > 1))

    const pan = Gesture.Pan()
        .enabled(isZoomed)
        .averageTouches(true)
        .onChange((event) => {
            const { scale, x, y } = transform.get()
            transform.set(clampTransform(scale, x + event.changeX, y + event.changeY))
        })

    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(MAX_TAP_DISTANCE)
        .onEnd((event) => {
            const targetScale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_ZOOM_SCALE
            transform.set(withTiming(calculateZoom(targetScale, event.x, event.y), { duration: durationsMs.standard }))
            scheduleOnRN(onZoomChange, targetScale > 1)
        })

    const animatedStyle = useAnimatedStyle(() => {
        const { scale, x, y } = transform.get()
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] }
    })

    return (
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
            <View collapsable={false} style={[styles.page, viewport]}>
                <Animated.View accessible role="img" aria-label={label} style={animatedStyle}>
                    {/* The thumbnail shows until a photo from another phone has been downloaded in full. */}
                    <PhotoImage photo={photo} style={size} />
                    <PhotoImage photo={photo} size="full" style={[StyleSheet.absoluteFill, styles.fullImage]} />
                </Animated.View>
            </View>
        </GestureDetector>
    )
}

const styles = StyleSheet.create({
    page: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
    fullImage: { backgroundColor: 'transparent' },
})
