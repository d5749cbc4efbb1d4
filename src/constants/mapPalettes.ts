import type { MapPalette } from '@/adapters/mapView'
import type { ColorScheme } from './colors'

export const mapPalettes: Record<ColorScheme, MapPalette> = {
    light: { land: '#E9ECDD', park: '#D5E2C5', water: '#CCDFE7', road: '#FFFFFF', border: '#B3BAA8', label: '#5A625A' },
    dark: { land: '#181E1A', park: '#1C2C22', water: '#0D171D', road: '#303833', border: '#454F47', label: '#A0A89F' },
}
