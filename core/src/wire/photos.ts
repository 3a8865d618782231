/** POST /photos. `url` is a path on this server. */
export interface UploadedPhoto {
  url: string;
}

export function thumbnailOf(url: string): string {
  return `${url}?size=thumb`;
}
