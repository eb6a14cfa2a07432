/** `emergency` is red, and is for emergencies alone. A failure is `caution`. */
export type Tone = 'plain' | 'info' | 'good' | 'caution' | 'emergency';
