import type { Translation } from '../../translation';
import type { photos as english } from '../en/photos';

export const photos: Translation<typeof english> = {
  label: 'الصور',
  photo: 'صورة',
  numbered: 'الصورة {{number}} من {{total}}',
  add: 'أضف صورة',
  remove: 'إزالة الصورة',
  retry: 'أعد رفع الصورة',
  uploading: 'جارٍ رفع الصورة',
  unavailable: 'تعذّر تحميل الصورة',
  sources: { camera: 'التقط صورة', library: 'اختر من الصور', files: 'اختر من الملفات' },
  denied:
    'لا يملك التطبيق إذن استخدام الكاميرا. اختر الصورة من ملفاتك، أو امنحه الإذن من الإعدادات.',
  failed: 'تعذّر فتح الصورة. اخترها من ملفاتك، أو راجع أذونات التطبيق في الإعدادات.',
  settings: 'افتح الإعدادات',
  unreadable: 'هذا الملف ليس صورة يمكننا قراءتها. اختر صورة بصيغة JPEG أو PNG.',
  tooLarge: 'حجم الصورة يتجاوز 5 ميغابايت حتى بعد تصغيرها. اختر صورة أخرى.',
  tooMany: 'لم تُضف بعض الصور، فالحد الأقصى هنا {{max}}.',
  previous: 'الصورة السابقة',
  next: 'الصورة التالية',
  zoomIn: 'تكبير',
  zoomOut: 'تصغير',
};
