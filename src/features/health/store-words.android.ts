export const STORE_WORDS = {
  name: 'Health Connect',
  request:
    'Next, Health Connect asks what this app may use. It reads blood glucose, steps, workouts and their calories to draw your timeline, and nutrition to find its own carbs. Allow past data too, or older days stay empty. It writes only the carbs that you enter and the files that you import.',
  directions: 'In Health Connect, go to App permissions › Glucose Timeline, and allow Blood glucose.',
  carbDirections: 'In Health Connect, go to App permissions › Glucose Timeline, and allow Nutrition.',
  history:
    'Health Connect shares only recent data unless you allow more. There, go to App permissions › Glucose Timeline › Additional access, and allow past data.',
};
