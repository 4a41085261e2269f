export type PhotoSource = 'camera' | 'library';

/** A temporary copy of a photo. The original in the photo library is never changed. */
export interface PickedPhoto {
  uri: string;
  deleteCopy: () => void;
}

export interface PhotoService {
  pickPhoto: (source: PhotoSource) => Promise<PickedPhoto | 'canceled' | 'denied'>;
}
