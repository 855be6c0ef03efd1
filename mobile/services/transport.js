const REPLY_TIMEOUT_MS = 15_000;
const UPLOAD_SILENCE_MS = 30_000;

// Both senders give `{ status, text }`, and reject when no whole reply arrives.

export async function sendJson(url, { method, headers, body, timeoutMs = REPLY_TIMEOUT_MS }) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const hasBody = body !== undefined;
  try {
    const response = await fetch(url, {
      method,
      headers: hasBody ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body: hasBody ? JSON.stringify(body) : undefined,
      signal: controller.signal,
    });
    return { status: response.status, text: await response.text() };
  } finally {
    clearTimeout(timer);
  }
}

/** Fetch reports no upload progress. A slow upload goes on for as long as it keeps moving. */
export function sendJpeg(url, { headers, bytes, onProgress }) {
  return new Promise((resolve, reject) => {
    const upload = new XMLHttpRequest();
    let silenceTimer;
    const expectProgress = () => {
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(() => upload.abort(), UPLOAD_SILENCE_MS);
    };

    upload.open('POST', url);
    for (const [name, value] of Object.entries({ ...headers, 'Content-Type': 'image/jpeg' })) {
      upload.setRequestHeader(name, value);
    }
    upload.upload.onprogress = ({ loaded, total }) => {
      expectProgress();
      if (total > 0) onProgress?.(loaded / total);
    };
    upload.onloadend = () => {
      clearTimeout(silenceTimer);
      if (upload.status === 0) reject(new Error('The upload was cut off'));
      else resolve({ status: upload.status, text: upload.responseText });
    };
    expectProgress();
    upload.send(bytes);
  });
}
