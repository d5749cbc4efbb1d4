import { usePhotoUri } from '../hooks/usePhotoUri'
import { Avatar } from './Avatar'

type Props = { hiker: { trailName: string; avatarPhotoId?: string | null }; size?: number; color?: string }

/** The avatar of any hiker. Its photo is downloaded once and kept for offline use. */
export function HikerAvatar({ hiker: { trailName, avatarPhotoId }, size, color }: Props) {
    const { data: uri } = usePhotoUri(avatarPhotoId ? { id: avatarPhotoId } : null, 'thumbnail')
    return <Avatar name={trailName} source={uri ? { uri } : null} size={size} color={color} />
}
