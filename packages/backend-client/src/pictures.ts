import axios from 'axios'

/** A small JPEG as a `data:` address. Null when it cannot be had, such as offline. */
export async function downloadPicture(url: string): Promise<string | null> {
  try {
    const { data } = await axios.get<ArrayBuffer>(url, {
      responseType: 'arraybuffer',
      timeout: 5000
    })
    return `data:image/jpeg;base64,${btoa(String.fromCharCode(...new Uint8Array(data)))}`
  } catch {
    return null
  }
}
