import type { MapPalette } from '@/adapters/mapView'
import type { ColorScheme } from './colors'

export const mapPalettes: Record<ColorScheme, MapPalette> = {
    light: { land: '#E9ECDD', park: '#D5E2C5', water: '#CCDFE7', road: '#FFFFFF', border: '#B3BAA8', label: '#5A625A' },
    dark: { land: '#0E120F', park: '#12211A', water: '#0E1D27', road: '#2A312C', border: '#454F47', label: '#A0A89F' },
}
