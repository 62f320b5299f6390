import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins conditional class names; of two that set the same property, the later one wins. */
export function mergeClasses(...classValues) {
	return twMerge(clsx(classValues));
}
