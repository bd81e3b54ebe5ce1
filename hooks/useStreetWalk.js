// A walk through street images: the one on screen, the one being loaded, and the set around them.

import { useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { STREET_SEARCH_RADIUS_METERS } from "../constants/street.js";
import { useServices } from "../context/ServicesContext.js";
import { isNearEdgeOfSet } from "../utils/streetWalk.js";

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
export function useStreetWalk(firstSet) {
  const [walk, setWalk] = useState(() => ({
    status: "loading",
    isPlain: false,
    images: firstSet.images,
    image: firstSet.images.find(({ id }) => id === firstSet.startId),
    pendingImage: null,
    failedImage: null,
    nextSetCenter: null,
  }));
  const updateWalk = (changes) =>
    setWalk((current) => ({ ...current, ...changes }));
  const nextSet = useImageSet(walk.nextSetCenter ?? {}, {
    enabled: walk.nextSetCenter !== null,
  });
  const images = nextSet.data?.images ?? walk.images;
  const findImage = (id) => images.find((candidate) => candidate.id === id);
  const image = findImage(walk.image.id) ?? walk.image;

  function handleImageResult(id, result) {
    const resultImage = findImage(id) ?? walk.pendingImage ?? image;
    const isStep = id === walk.pendingImage?.id;
    if (result === "unsupported") {
      updateWalk({ isPlain: true });
    } else if (result === "failed") {
      updateWalk(
        isStep && walk.status === "shown"
          ? { pendingImage: null, failedImage: resultImage }
          : { status: "failed" },
      );
    } else {
      updateWalk({
        status: "shown",
        image: resultImage,
        ...(isStep && { pendingImage: null }),
        ...(isNearEdgeOfSet(resultImage, images) && {
          images,
          nextSetCenter: resultImage,
        }),
      });
    }
  }

  const requestImage = (pendingImage) =>
    updateWalk({ pendingImage, failedImage: null });

  function retryLoading() {
    if (walk.status === "failed") {
      updateWalk({ status: "loading" });
    }
    if (walk.failedImage) {
      requestImage(walk.failedImage);
    }
    if (nextSet.isError) {
      nextSet.refetch();
    }
  }

  return {
    status: walk.status,
    isPlain: walk.isPlain,
    image,
    images,
    pendingImage: walk.pendingImage,
    hasFailedStep: walk.failedImage !== null || nextSet.isError,
    stepToImage: (id) => requestImage(id === image.id ? null : findImage(id)),
    handleImageResult,
    retryLoading,
  };
}
