import {
    BookOpen,
    Briefcase,
    Clapperboard,
    Coffee,
    Flame,
    House,
    LogOut,
    Moon,
    PartyPopper,
    Sparkles,
    Sun,
    Utensils,
} from '../../components/icons';

export const SCENE_ICON_OPTIONS = [
    { value: 'sparkles', label: 'Sparkles', icon: Sparkles },
    { value: 'sun', label: 'Morning', icon: Sun },
    { value: 'moon', label: 'Night', icon: Moon },
    { value: 'movie', label: 'Movie', icon: Clapperboard },
    { value: 'leave', label: 'Leaving', icon: LogOut },
    { value: 'home', label: 'Home', icon: House },
    { value: 'dinner', label: 'Dinner', icon: Utensils },
    { value: 'book', label: 'Reading', icon: BookOpen },
    { value: 'coffee', label: 'Coffee', icon: Coffee },
    { value: 'work', label: 'Work', icon: Briefcase },
    { value: 'party', label: 'Party', icon: PartyPopper },
    { value: 'flame', label: 'Cosy', icon: Flame },
];

export function getSceneIcon(scene) {
    return (SCENE_ICON_OPTIONS.find(({ value }) => value === scene.icon) ?? SCENE_ICON_OPTIONS[0]).icon;
}
