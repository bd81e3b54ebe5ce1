// The rear camera's preview in a browser. expo-camera's web view mirrors a camera that reports no
// facing mode, and leaves the camera on if it unmounts while starting, so this opens the stream directly.

import { useEffect, useRef } from "react";

// 4:3 uses the whole sensor, as the projection assumes.
const CONSTRAINTS = {
  video: { facingMode: "environment", width: 1440, height: 1080 },
};
const VIDEO_STYLE = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
};

export default function CameraFeed({ onFailure }) {
  const videoRef = useRef(null);

  useEffect(() => {
    const video = videoRef.current;
    async function startCamera() {
      const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
      const [track] = stream.getVideoTracks();
      track.addEventListener("ended", onFailure);
      video.srcObject = stream;
      return track;
    }
    const pendingTrack = startCamera().catch(onFailure);
    return () => {
      pendingTrack.then((track) => track?.stop());
    };
  }, [onFailure]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={VIDEO_STYLE}
    />
  );
}
