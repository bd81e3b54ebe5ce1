// A walk through street images: the one on screen, the one being loaded, and the set around them.

import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { STREET_SEARCH_RADIUS_METERS } from "../constants/street.js";
import { useServices } from "../context/ServicesContext.js";
import { useConnectionStore } from "../stores/connectionStore.js";
import { chooseStartImage } from "../utils/streetWalk.js";

export function useImageSet({ lat, lng }, queryOptions) {
  const { streetImagery } = useServices();
  return useQuery({
    queryKey: ["imageSet", lat, lng],
    queryFn: () => streetImagery.nearest(lat, lng, STREET_SEARCH_RADIUS_METERS),
    // A cached set could open an image that has since been taken off the guide.
    gcTime: 0,
    ...queryOptions,
  });
}

/** `status` describes the viewer's first picture: "loading", "shown" or "failed". */
export function useStreetWalk(firstSet, listing) {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const [walk, setWalk] = useState(() => ({
    status: "loading",
    isPlain: false,
    hasStepped: false,
    images: firstSet.images,
    image: chooseStartImage(firstSet, listing),
    pendingImage: null,
    failedImage: null,
    incompleteAtMs: 0,
  }));
  const updateWalk = (changes) =>
    setWalk((current) => ({ ...current, ...changes }));
  // Each step fetches the set around its image. The previous set serves until that arrives.
  const currentSet = useImageSet(walk.image, { enabled: walk.hasStepped });
  const images = currentSet.data?.images ?? walk.images;
  const findImage = (id) => images.find((candidate) => candidate.id === id);
  const image = findImage(walk.image.id) ?? walk.image;

  // A failed step is forgotten once the set no longer has its image.
  const failedImage = findImage(walk.failedImage?.id);
  const isIncomplete = walk.incompleteAtMs > currentSet.dataUpdatedAt;

  function handleImageResult(id, result) {
    const { pendingImage } = walk;
    const isPending = id === pendingImage?.id;
    if (result === "unsupported") {
      updateWalk({ isPlain: true });
    } else if (result === "incomplete") {
      updateWalk({ incompleteAtMs: Date.now() });
    } else if (id === image.id) {
      updateWalk({ status: result });
    } else if (result === "shown") {
      updateWalk({
        hasStepped: true,
        incompleteAtMs: 0,
        images,
        image: findImage(id) ?? pendingImage ?? image,
        pendingImage: isPending ? null : pendingImage,
      });
    } else if (isPending) {
      updateWalk({ pendingImage: null, failedImage: pendingImage });
      currentSet.refetch();
    }
  }

  const requestImage = (pendingImage) =>
    updateWalk({ pendingImage, failedImage: null });

  function retryLoading() {
    if (walk.status === "failed") {
      updateWalk({ status: "loading" });
    }
    if (failedImage) {
      requestImage(failedImage);
    }
    currentSet.refetch();
  }

  return {
    status: walk.status,
    isPlain: walk.isPlain,
    hasDirection: !walk.isPlain && image.heading !== null,
    image,
    images,
    pendingImage: walk.pendingImage,
    isOffline:
      isOffline || currentSet.isError || isIncomplete || Boolean(failedImage),
    stepToImage: (id) => requestImage(id === image.id ? null : findImage(id)),
    handleImageResult,
    retryLoading,
    retryViewer: () => updateWalk({ isPlain: false }),
  };
}
