import clsx from 'clsx';
import {type ReactNode, useEffect, useState} from 'react';
import {View} from 'react-native';

/** Most reads finish sooner, and a skeleton would only flicker. */
const SKELETON_DELAY_MS = 150;

interface SkeletonProps {
  children: ReactNode;
  className?: string;
}

/** Wraps `SkeletonBlock`s in the shape of the content that is loading. */
export function Skeleton({children, className}: SkeletonProps) {
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) {
    return null;
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className={className}>
      {children}
    </View>
  );
}

interface SkeletonBlockProps {
  /** The block's size and radius. */
  className: string;
}

export function SkeletonBlock({className}: SkeletonBlockProps) {
  return <View className={clsx('bg-fill', className)} />;
}
