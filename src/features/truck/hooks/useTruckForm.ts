import { zodResolver } from '@hookform/resolvers/zod';
import type { TruckProfile } from '@truck-nav/core';
import { useForm } from 'react-hook-form';
import { fieldsOf, truckFormSchema, type TruckFields, type TruckValues } from '../utils/truckForm';

export function useTruckForm(profile?: TruckProfile) {
  return useForm<TruckFields, unknown, TruckValues>({
    resolver: zodResolver(truckFormSchema),
    defaultValues: fieldsOf(profile),
    mode: 'onTouched',
  });
}
export type TruckForm = ReturnType<typeof useTruckForm>;
