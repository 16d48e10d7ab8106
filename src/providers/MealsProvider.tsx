import type { PropsWithChildren } from 'react';

export const MealsProvider = ({ children }: PropsWithChildren) => children;
